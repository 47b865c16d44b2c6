<resources>
    <color name="brand_navy">#1A2151</color>
    <color name="brand_lime">#A9D84F</color>
    <color name="window_background">#F8F9FC</color>
    <color name="bootsplash_background">#1a2151</color>
</resources>
