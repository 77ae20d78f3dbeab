<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- The values of primary and primaryDark in src/constants/theme.ts. -->
    <color name="primary">#D20236</color>
    <color name="primary_dark">#6C011C</color>

    <!-- The midpoint of the launch gradient: the system splash screen accepts only a solid color. -->
    <color name="launch_background">#9F0229</color>
</resources>
