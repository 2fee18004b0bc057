<resources>
    <color name="background">#F7F6F3</color>
    <color name="icon_background">#141A3C</color>
</resources>
