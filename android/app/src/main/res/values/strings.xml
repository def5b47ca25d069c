<resources>
    <string name="app_name">Rombo</string>
</resources>
