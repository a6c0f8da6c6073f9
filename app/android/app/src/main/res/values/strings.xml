<resources>
    <string name="app_name">Admissions</string>
    <string name="logo_path" translatable="false">M54,33 L84,46 L54,59 L24,46 Z M37,56 L54,63.4 L71,56 V67 C71,71.5 63,75.5 54,75.5 C45,75.5 37,71.5 37,67 Z M77,52.5 L80,51.2 V63 L81.5,69 H75.5 L77,63 Z</string>
</resources>
