<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="30" android:translateY="30">
        <path
            android:pathData="@string/logo_ring_path"
            android:strokeColor="@android:color/white"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4" />
        <path android:fillColor="@android:color/white" android:pathData="@string/logo_leaf_path" />
    </group>
</vector>
