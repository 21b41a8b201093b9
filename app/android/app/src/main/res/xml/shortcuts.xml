<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <shortcut
        android:icon="@drawable/ic_shortcut_photo"
        android:shortcutId="photo"
        android:shortcutLongLabel="@string/shortcut_photo_long"
        android:shortcutShortLabel="@string/shortcut_photo_short">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="sorrel://photo"
            android:targetClass="eu.sorrel.app.MainActivity"
            android:targetPackage="eu.sorrel.app" />
    </shortcut>
    <shortcut
        android:icon="@drawable/ic_shortcut_barcode"
        android:shortcutId="barcode"
        android:shortcutLongLabel="@string/shortcut_barcode_long"
        android:shortcutShortLabel="@string/shortcut_barcode_short">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="sorrel://barcode"
            android:targetClass="eu.sorrel.app.MainActivity"
            android:targetPackage="eu.sorrel.app" />
    </shortcut>
    <shortcut
        android:icon="@drawable/ic_shortcut_weight"
        android:shortcutId="weight"
        android:shortcutLongLabel="@string/shortcut_weight_long"
        android:shortcutShortLabel="@string/shortcut_weight_short">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="sorrel://weight"
            android:targetClass="eu.sorrel.app.MainActivity"
            android:targetPackage="eu.sorrel.app" />
    </shortcut>
</shortcuts>
