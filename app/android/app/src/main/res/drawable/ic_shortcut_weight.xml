<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path android:fillColor="@color/icon_pale_green" android:pathData="M2,24 a22,22 0 1 0 44,0 a22,22 0 1 0 -44,0" />
    <path
        android:pathData="M18,14 H30 Q34,14 34,18 V30 Q34,34 30,34 H18 Q14,34 14,30 V18 Q14,14 18,14 Z M19,21 Q24,16 29,21 M24,25 L25.5,22"
        android:strokeColor="@color/icon_green"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
