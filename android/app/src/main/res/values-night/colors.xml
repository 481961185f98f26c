<resources>
    <color name="page">#0C0E13</color>
    <color name="accent">#FF8FAB</color>
</resources>
