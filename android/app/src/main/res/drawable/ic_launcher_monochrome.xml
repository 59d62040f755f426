<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="0.52" android:scaleY="0.52" android:translateX="20.7" android:translateY="21.8">
        <group android:rotation="-48" android:scaleX="0.56" android:scaleY="0.56" android:translateX="50" android:translateY="39">
            <path android:fillColor="#000000" android:strokeColor="#000000" android:strokeWidth="4" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M0 0C5 6 17 6 25 -3L20 -9 25 -13 24 -16 28 -21 26.5 -24 29 -33 20 -33 18 -31 12 -28 12 -36 9 -37 8 -43 5 -44 0 -52 -5 -44 -8 -43 -9 -37 -12 -36 -12 -28 -18 -31 -20 -33 -29 -33 -26.5 -24 -28 -21 -24 -16 -25 -13 -20 -9 -25 -3C-17 6 -5 6 0 0Z" />
        </group>
        <path android:fillType="evenOdd" android:fillColor="#000000" android:pathData="M37.8 101a8.2 8.2 0 1 0 16.4 0a8.2 8.2 0 1 0 -16.4 0ZM40.9 97.7a1.8 1.8 0 1 0 3.6 0a1.8 1.8 0 1 0 -3.6 0Z" />
        <path android:fillType="evenOdd" android:fillColor="#000000" android:pathData="M53.8 89a11.2 11.2 0 1 0 22.4 0a11.2 11.2 0 1 0 -22.4 0ZM58.37 84.71a2.34 2.34 0 1 0 4.68 0a2.34 2.34 0 1 0 -4.68 0Z" />
        <path android:fillType="evenOdd" android:fillColor="#000000" android:pathData="M21.8 76a13.2 13.2 0 1 0 26.4 0a13.2 13.2 0 1 0 -26.4 0ZM27.35 71.05a2.7 2.7 0 1 0 5.4 0a2.7 2.7 0 1 0 -5.4 0Z" />
        <path android:fillType="evenOdd" android:fillColor="#000000" android:pathData="M52.8 62a14.2 14.2 0 1 0 28.4 0a14.2 14.2 0 1 0 -28.4 0ZM58.84 56.72a2.88 2.88 0 1 0 5.76 0a2.88 2.88 0 1 0 -5.76 0Z" />
        <path android:strokeColor="#000000" android:strokeWidth="4.2" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M71 21C59 25 52 33 49 44Q46 54 40 61M55 32Q61 37 63 46" />
        <path android:strokeColor="#000000" android:strokeWidth="5.4" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M86.5 45.6A25.5 25.5 0 0 1 89.1 74.8" />
        <path android:strokeColor="#000000" android:strokeWidth="5.4" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M94.2 39.2A35.5 35.5 0 0 1 97.7 79.8" />
        <path android:strokeColor="#000000" android:strokeWidth="5.4" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M101.9 32.8A45.5 45.5 0 0 1 106.4 84.8" />
    </group>
</vector>
