<resources>
    <color name="background">#F6F8F7</color>
    <color name="primary">#0B6B57</color>
    <bool name="is_light">true</bool>

    <color name="mark_tile">#0B6B57</color>
</resources>
