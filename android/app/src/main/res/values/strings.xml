<resources>
    <string name="app_name">Music Remote</string>
</resources>
