<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/header" />
    <item android:width="220dp" android:height="220dp" android:gravity="center" android:drawable="@drawable/ic_launcher_foreground" />
</layer-list>
