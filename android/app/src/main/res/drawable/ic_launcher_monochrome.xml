<?xml version="1.0" encoding="utf-8"?>
<!-- The belt with its stripes cut out, for themed icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#000000"
        android:pathData="M0,44.6h57.2v18.8h-57.2zM61.9,44.6h5.4v18.8h-5.4zM72,44.6h36v18.8h-36z" />
</vector>
