<resources>
    <string name="app_name">Conference Congress</string>
</resources>
