<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="0.52" android:scaleY="0.52" android:translateX="20.7" android:translateY="21.8">
        <group android:rotation="-48" android:scaleX="0.56" android:scaleY="0.56" android:translateX="50" android:translateY="39">
            <path android:fillColor="#4A7C35" android:strokeColor="#4A7C35" android:strokeWidth="4" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M0 0C5 6 17 6 25 -3L20 -9 25 -13 24 -16 28 -21 26.5 -24 29 -33 20 -33 18 -31 12 -28 12 -36 9 -37 8 -43 5 -44 0 -52 -5 -44 -8 -43 -9 -37 -12 -36 -12 -28 -18 -31 -20 -33 -29 -33 -26.5 -24 -28 -21 -24 -16 -25 -13 -20 -9 -25 -3C-17 6 -5 6 0 0Z" />
            <path android:strokeColor="#C6E58B" android:strokeWidth="2.8" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M0 -1V-38M0 -5 19 -25M0 -5 -19 -25" />
        </group>
        <path android:fillColor="#F5F8E9" android:pathData="M34.2 101a11.8 11.8 0 1 0 23.6 0a11.8 11.8 0 1 0 -23.6 0Z" />
        <path android:fillColor="#3F1350" android:pathData="M36 101a10 10 0 1 0 20 0a10 10 0 1 0 -20 0Z" />
        <path android:strokeColor="#D7AEEB" android:strokeWidth="2.4" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M40 98.8A6.4 6.4 0 0 1 44.3 94.8" />
        <path android:strokeColor="#B98AD0" android:strokeWidth="1.4" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M44.7 106.5l0 -2M44.7 106.5l1.9 -0.6M44.7 106.5l1.2 1.6M44.7 106.5l-1.2 1.6M44.7 106.5l-1.9 -0.6" />
        <path android:fillColor="#F5F8E9" android:pathData="M50.2 89a14.8 14.8 0 1 0 29.6 0a14.8 14.8 0 1 0 -29.6 0Z" />
        <path android:fillColor="#3F1350" android:pathData="M52 89a13 13 0 1 0 26 0a13 13 0 1 0 -26 0Z" />
        <path android:strokeColor="#D7AEEB" android:strokeWidth="2.4" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M57.2 86.2A8.3 8.3 0 0 1 62.9 81" />
        <path android:strokeColor="#B98AD0" android:strokeWidth="1.4" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M68.9 95.1l0 -2M68.9 95.1l1.9 -0.6M68.9 95.1l1.2 1.6M68.9 95.1l-1.2 1.6M68.9 95.1l-1.9 -0.6" />
        <path android:fillColor="#F5F8E9" android:pathData="M18.2 76a16.8 16.8 0 1 0 33.6 0a16.8 16.8 0 1 0 -33.6 0Z" />
        <path android:fillColor="#3F1350" android:pathData="M20 76a15 15 0 1 0 30 0a15 15 0 1 0 -30 0Z" />
        <path android:strokeColor="#D7AEEB" android:strokeWidth="2.4" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M26 72.7A9.6 9.6 0 0 1 32.5 66.7" />
        <path android:strokeColor="#B98AD0" android:strokeWidth="1.4" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M31.5 83.6l0 -2M31.5 83.6l1.9 -0.6M31.5 83.6l1.2 1.6M31.5 83.6l-1.2 1.6M31.5 83.6l-1.9 -0.6" />
        <path android:fillColor="#F5F8E9" android:pathData="M49.2 62a17.8 17.8 0 1 0 35.6 0a17.8 17.8 0 1 0 -35.6 0Z" />
        <path android:fillColor="#3F1350" android:pathData="M51 62a16 16 0 1 0 32 0a16 16 0 1 0 -32 0Z" />
        <path android:strokeColor="#D7AEEB" android:strokeWidth="2.4" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M57.4 58.5A10.2 10.2 0 0 1 64.4 52.1" />
        <path android:strokeColor="#B98AD0" android:strokeWidth="1.4" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M72.6 69l0 -2M72.6 69l1.9 -0.6M72.6 69l1.2 1.6M72.6 69l-1.2 1.6M72.6 69l-1.9 -0.6" />
        <path android:strokeColor="#2B4D21" android:strokeWidth="4.2" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M71 21C59 25 52 33 49 44Q46 54 40 61M55 32Q61 37 63 46" />
        <path android:strokeColor="#5B1E70" android:strokeWidth="5.4" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M86.5 45.6A25.5 25.5 0 0 1 89.1 74.8" />
        <path android:strokeColor="#5B1E70" android:strokeWidth="5.4" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M94.2 39.2A35.5 35.5 0 0 1 97.7 79.8" />
        <path android:strokeColor="#5B1E70" android:strokeWidth="5.4" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M101.9 32.8A45.5 45.5 0 0 1 106.4 84.8" />
    </group>
</vector>
