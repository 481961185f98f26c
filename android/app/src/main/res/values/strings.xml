<resources>
    <string name="app_name">Woolgather</string>
</resources>
