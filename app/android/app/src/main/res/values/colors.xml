<!-- The values of src/constants/colors.ts that Android draws before JavaScript starts. -->
<resources>
    <color name="background">#f7faf8</color>
    <color name="primary">#047857</color>
    <color name="icon_green">#047857</color>
    <color name="icon_pale_green">#e3f8ea</color>
    <bool name="is_light_theme">true</bool>
</resources>
