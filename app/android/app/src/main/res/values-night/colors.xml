<resources>
    <color name="header">#0D5B54</color>
    <color name="accent">#5FD4C4</color>
</resources>
