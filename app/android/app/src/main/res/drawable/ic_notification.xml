<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="64" android:viewportHeight="64">
    <group android:translateX="-22" android:translateY="-22">
        <path android:fillColor="#FFFFFF" android:pathData="@string/logo_path" />
    </group>
</vector>
