<resources>
    <color name="background">#0C0C0F</color>
</resources>
