<resources>
    <string name="app_name">Admissions</string>
</resources>
