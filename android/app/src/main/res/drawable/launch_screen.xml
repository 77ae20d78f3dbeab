<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item>
        <shape>
            <gradient
                android:angle="315"
                android:endColor="@color/primary"
                android:startColor="@color/primary_dark" />
        </shape>
    </item>
    <item
        android:drawable="@drawable/launch_mark"
        android:gravity="center" />
</layer-list>
