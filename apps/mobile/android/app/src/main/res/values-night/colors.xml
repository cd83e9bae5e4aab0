<resources>
    <color name="background">#0F1514</color>
    <color name="primary">#5FD3B5</color>
    <bool name="is_light">false</bool>
</resources>
