<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="120"
    android:viewportHeight="120">
    <group android:translateX="36" android:translateY="36">
        <path
            android:pathData="@string/logo_ring_path"
            android:strokeColor="@color/primary"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4" />
        <path android:fillColor="@color/primary" android:pathData="@string/logo_leaf_path" />
    </group>
</vector>
