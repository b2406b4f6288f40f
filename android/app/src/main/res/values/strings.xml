<resources>
    <string name="app_name">Haribiyori</string>
</resources>
