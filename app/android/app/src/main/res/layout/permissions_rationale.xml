<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@color/background"
    android:fitsSystemWindows="true">

    <WebView
        android:id="@+id/privacy_notice"
        android:layout_width="match_parent"
        android:layout_height="match_parent" />
</FrameLayout>
