<resources>
    <string name="app_name">Pincite</string>
</resources>
