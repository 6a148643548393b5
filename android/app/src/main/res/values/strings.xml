<resources>
    <string name="app_name">Kerteriz</string>
</resources>
