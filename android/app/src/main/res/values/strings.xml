<resources>
    <string name="app_name">Sfiora</string>
</resources>
