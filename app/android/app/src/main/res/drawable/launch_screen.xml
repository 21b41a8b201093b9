<!-- Matches the system splash screen of Android 12, and stays visible until React renders. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/background" />
    <item android:drawable="@drawable/ic_splash" android:gravity="center" />
</layer-list>
