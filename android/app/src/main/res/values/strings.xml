<resources>
    <string name="app_name">Bunting</string>
</resources>
