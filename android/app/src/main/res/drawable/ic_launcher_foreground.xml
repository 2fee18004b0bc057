<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#FF9466"
        android:pathData="M33,54 A21,21 0 0 1 75,54 Z" />
    <path
        android:pathData="M35,60 H73 M41,67 H67 M48,74 H60"
        android:strokeColor="#FFD2B0"
        android:strokeLineCap="round"
        android:strokeWidth="3.6" />
</vector>
