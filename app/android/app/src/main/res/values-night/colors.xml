<resources>
    <color name="background">#0b1220</color>
    <color name="primary">#5fd27a</color>
    <bool name="is_light_theme">false</bool>
</resources>
