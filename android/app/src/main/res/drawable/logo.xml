<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <path
        android:pathData="M16,0 H48 A16,16 0 0,1 64,16 V48 A16,16 0 0,1 48,64 H16 A16,16 0 0,1 0,48 V16 A16,16 0 0,1 16,0 Z"
        android:fillColor="#4A68DC" />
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
</vector>
