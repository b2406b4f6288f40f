<resources>
    <string name="app_name">はり日和</string>
</resources>
