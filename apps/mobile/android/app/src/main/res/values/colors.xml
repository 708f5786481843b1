<resources>
    <color name="background">#F7F3EA</color>
    <color name="accent">#0B6B52</color>
    <color name="icon_background">#0B6B52</color>
</resources>
