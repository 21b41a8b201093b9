<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path android:fillColor="@color/icon_pale_green" android:pathData="M2,24 a22,22 0 1 0 44,0 a22,22 0 1 0 -44,0" />
    <path
        android:pathData="M13,19 V15 H17 M31,15 H35 V19 M35,29 V33 H31 M17,33 H13 V29 M18,20 V28 M22,20 V28 M26,20 V28 M30,20 V28"
        android:strokeColor="@color/icon_green"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
