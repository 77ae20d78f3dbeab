<?xml version="1.0" encoding="utf-8"?>
<!-- The 100 dp mark, centered on the 288 dp canvas of the system splash screen's icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group
        android:translateX="94"
        android:translateY="94">
        <path
            android:fillColor="#E8BE52"
            android:pathData="M38,83 V47.86 C38,37.36 43.4,30.82 50,25.51 C56.6,30.82 62,37.36 62,47.86 V83 Z" />
        <path
            android:pathData="M38,83 V47.86 C38,29.84 53.9,23.48 64.5,15 C75.1,23.48 91,29.84 91,47.86 V83 Z M9,83 V47.86 C9,29.84 24.9,23.48 35.5,15 C46.1,23.48 62,29.84 62,47.86 V83 Z"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="6" />
    </group>
</vector>
