<resources>
    <string name="app_name">Hen Record</string>
</resources>
