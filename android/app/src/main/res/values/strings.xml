<resources>
    <string name="app_name">Baytain</string>
</resources>
