<resources>
    <string name="app_name">BowIn</string>
</resources>
