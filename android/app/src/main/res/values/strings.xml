<resources>
    <string name="app_name">Kilau</string>
</resources>
