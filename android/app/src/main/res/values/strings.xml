<resources>
    <string name="app_name">Cassis</string>
</resources>
