<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path android:fillColor="@color/icon_pale_green" android:pathData="M2,24 a22,22 0 1 0 44,0 a22,22 0 1 0 -44,0" />
    <path
        android:pathData="M14,19 H19 L21,16 H27 L29,19 H34 V32 H14 Z M20.5,25 a3.5,3.5 0 1 0 7,0 a3.5,3.5 0 1 0 -7,0"
        android:strokeColor="@color/icon_green"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
