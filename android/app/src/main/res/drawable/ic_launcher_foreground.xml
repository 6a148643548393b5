<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="104"
    android:viewportHeight="104">
    <group android:translateX="20" android:translateY="20">
        <path
            android:pathData="M24,13 L24,51 M15,39.1 L48,13 M15,24.9 L48,51"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="4.5" />
        <path
            android:pathData="M17,32 a7,7 0 1,0 14,0 a7,7 0 1,0 -14,0 Z"
            android:fillColor="#E94560"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="3.5" />
    </group>
</vector>
