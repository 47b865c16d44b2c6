<resources>
    <color name="window_background">#0B0F24</color>
</resources>
