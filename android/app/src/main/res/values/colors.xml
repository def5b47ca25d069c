<resources>
    <color name="page">#F2EFE6</color>
    <color name="frame">#141414</color>
    <color name="text">#141414</color>
    <color name="action">#00742D</color>
    <color name="ink">#141414</color>
</resources>
