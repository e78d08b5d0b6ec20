<resources>
    <string name="app_name">Little Shelf</string>
</resources>
