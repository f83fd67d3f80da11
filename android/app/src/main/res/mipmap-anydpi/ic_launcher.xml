<?xml version="1.0" encoding="utf-8"?>
<!-- assets/logo.svg, for Android 7, which has no adaptive icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <path
        android:fillColor="#5FD07A"
        android:pathData="M0,26A26,26 0,0 1,26 0h48a26,26 0,0 1,26 26v48a26,26 0,0 1,-26 26h-48a26,26 0,0 1,-26 -26z" />
    <path
        android:fillColor="#04210D"
        android:pathData="M0,37h100v26h-100z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M54.5,37h6.5v26h-6.5zM68.5,37h6.5v26h-6.5z" />
</vector>
