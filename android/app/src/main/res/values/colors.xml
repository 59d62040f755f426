<resources>
    <color name="icon_background">#F5F8E9</color>
    <color name="launch_background">#2B4D21</color>
    <color name="primary">#2B4D21</color>
    <color name="window_background">#F5F8E9</color>
</resources>
