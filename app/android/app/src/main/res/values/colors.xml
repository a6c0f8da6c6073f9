<resources>
    <color name="teal">#007A6D</color>
    <color name="header">@color/teal</color>
    <color name="accent">@color/teal</color>
</resources>
