<resources>
    <string name="app_name">BackyardHenRecord</string>
</resources>
