<?xml version="1.0" encoding="utf-8"?>
<!-- The open ring of the app icon. Android uses only the alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M12,3.5 A8.5,8.5 0 1 1 3.65,13.59"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="2.6" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M1.35,13.59 a2.3,2.3 0 1 0 4.6,0 a2.3,2.3 0 1 0 -4.6,0 Z" />
</vector>
