<resources>
    <string name="app_name">Holt</string>
</resources>
