<!-- The paths of src/components/Logo.tsx, in a 48 x 48 viewport. -->
<resources>
    <string name="logo_ring_path" translatable="false">M39.3,11.1 A20,20 0 1 1 26.8,4.2</string>
    <string name="logo_leaf_path" translatable="false">M35,12 C22,12 12.5,19 14.3,32.2 L26.5,20.2 L27.6,21.3 L16.4,34.5 C29,36 36,26 35,12 Z</string>
</resources>
