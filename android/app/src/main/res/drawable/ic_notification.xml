<?xml version="1.0" encoding="utf-8"?>
<!-- Three knit stitches. The status bar uses only an icon's alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M6,3.5l6,5l6,-5M6,9.5l6,5l6,-5M6,15.5l6,5l6,-5"
        android:strokeColor="#FFFFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="3" />
</vector>
