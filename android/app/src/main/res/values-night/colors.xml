<resources>
    <color name="launch_background">#1F3818</color>
    <color name="primary">#B4D97C</color>
    <color name="window_background">#0D130B</color>
</resources>
