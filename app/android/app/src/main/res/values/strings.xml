<resources>
    <string name="app_name" translatable="false">Sorrel</string>
    <string name="privacy_notice">Privacy notice</string>
    <string name="shortcut_photo_short">Photo</string>
    <string name="shortcut_photo_long">Photograph a meal</string>
    <string name="shortcut_barcode_short">Barcode</string>
    <string name="shortcut_barcode_long">Scan a barcode</string>
    <string name="shortcut_weight_short">Weight</string>
    <string name="shortcut_weight_long">Log your weight</string>
</resources>
