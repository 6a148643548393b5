<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group android:translateX="-8" android:translateY="-8">
        <path
            android:pathData="M24,13 L24,51 M15,39.1 L48,13 M15,24.9 L48,51"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="4.5" />
        <path
            android:pathData="M17,32 a7,7 0 1,0 14,0 a7,7 0 1,0 -14,0 Z"
            android:fillColor="#FFFFFF"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="3.5" />
    </group>
</vector>
