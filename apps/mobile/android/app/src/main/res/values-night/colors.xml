<resources>
    <color name="background">#131A19</color>
    <color name="accent">#6FD3AC</color>
</resources>
