<?xml version="1.0" encoding="utf-8"?>
<!-- The belt of assets/app-icon.svg. Launchers show the central 72 of the 108 units. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#04210D"
        android:pathData="M0,44.6h108v18.8h-108z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M57.2,44.6h4.7v18.8h-4.7zM67.3,44.6h4.7v18.8h-4.7z" />
</vector>
